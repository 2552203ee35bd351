import { onlineManager } from '@tanstack/react-query';
import axios from 'axios';
import { serverAddress } from '../api/serverAddress';
import { backoffMs } from './backoff';
import { watchDeviceSignals } from './deviceSignals';

// "Online" means that our server answers. The device's own opinion only prompts a check, since
// a captive portal looks connected and a laptop that runs the server needs no network.

const CHECK_TIMEOUT_MS = 5000;
let watching = false;
let failedChecks = 0;
let latestCheck = 0;
let nextCheck: ReturnType<typeof setTimeout> | undefined;

export function reportReachable(): void {
  clearTimeout(nextCheck);
  failedChecks = 0;
  onlineManager.setOnline(true);
}

export function reportUnreachable(): void {
  // With nobody signed in, nothing would bring the app back online.
  if (!watching) return;
  clearTimeout(nextCheck);
  nextCheck = setTimeout(checkConnection, backoffMs(failedChecks++));
  onlineManager.setOnline(false);
}

export function checkConnection(): void {
  const check = ++latestCheck;
  axios.get(`${serverAddress()}/health`, { timeout: CHECK_TIMEOUT_MS }).then(
    () => check === latestCheck && reportReachable(),
    () => check === latestCheck && reportUnreachable(),
  );
}

export function watchConnection(): () => void {
  watching = true;
  onlineManager.setEventListener(() => undefined);
  const stopSignals = watchDeviceSignals(checkConnection);
  return () => {
    watching = false;
    stopSignals();
    reportReachable();
  };
}
