import { GREETING_SECONDS } from '@home-care-crm/core/calls/rules';
import type { RTCSession } from 'jssip/lib/RTCSession';
import type { IncomingRequest } from 'jssip/lib/SIPMessage';
import { AppAudio } from '../media/appAudio';
import { CarrierAudio } from '../media/carrierAudio';
import { mediaHostAt, type MediaHost } from '../media/frames';
import { Recording, soundOf, type Recorded } from '../media/recording';
import type { TrunkSettings } from '../trunkSettings';
import type { CallToPlace, LineListener } from '../voiceLine';
import { readInvitation } from './invitation';
import { SipCall } from './sipCall';
import { Trunk, type TrunkState } from './trunk';

export interface SwitchboardListener extends LineListener {
  stateChanged(state: TrunkState): void;
  /** Something failed with no request there to be told. */
  faulted(error: unknown): void;
}

/**
 * The process that holds the SIP line runs one of these. A person's app connects its sound first
 * and is joined to a call afterwards, so that no contact is ever connected to silence.
 */
export class Switchboard {
  private readonly trunk: Trunk;
  private readonly calls = new Map<string, SipCall>();
  private readonly waitingApps = new Map<string, { app: AppAudio; greeting?: Recording }>();
  private readonly reports = new Set<Promise<void>>();
  private lastConnection: Promise<unknown> = Promise.resolve();

  constructor(
    private readonly settings: TrunkSettings,
    private readonly listener: SwitchboardListener,
  ) {
    this.trunk = new Trunk(settings, {
      stateChanged: state => listener.stateChanged(state),
      invited: (session, request) => this.report(this.ringIn(session, request)),
    });
    this.trunk.start();
  }

  /** Answers an app's WebRTC offer, or gives null if it is none. */
  connectApp(userId: string, offer: string): Promise<string | null> {
    // One at a time: werift finds a free port and binds it in two steps.
    const connecting = this.lastConnection.then(() => {
      const app = new AppAudio(this.mediaHost(), this.settings.appPorts);
      this.waitingApps.get(userId)?.app.close();
      this.waitingApps.set(userId, { app });
      app.onGone = () => this.takeApp(userId).close();
      return app.answer(offer);
    });
    this.lastConnection = connecting.catch(() => undefined);
    return connecting;
  }

  async dial({ callId, userId, from, to }: CallToPlace): Promise<void> {
    const carrier = await this.openCarrier();
    try {
      const call = new SipCall(this.trunk.call(from, to, carrier));
      call.ringOut(carrier, this.takeApp(userId), () =>
        this.report(this.listener.answered(callId)),
      );
      this.report(this.follow(callId, call));
    } catch (error) {
      carrier.close();
      throw error;
    }
  }

  async answer(callId: string, userId: string): Promise<boolean> {
    return this.calls.get(callId)?.answer(await this.openCarrier(), this.takeApp(userId)) ?? false;
  }

  async takeVoicemail(callId: string, greetingWav: Uint8Array): Promise<void> {
    this.calls.get(callId)?.takeVoicemail(await this.openCarrier(), soundOf(greetingWav));
  }

  press(callId: string, key: string): void {
    this.calls.get(callId)?.press(key);
  }

  hangUp(callId: string): void {
    this.calls.get(callId)?.hangUp();
  }

  startGreeting(userId: string): void {
    const waiting = this.waitingApps.get(userId);
    if (!waiting) return;
    const greeting = new Recording(GREETING_SECONDS);
    waiting.greeting = greeting;
    waiting.app.onFrame = frame => greeting.add(frame);
  }

  finishGreeting(userId: string): Recorded | null {
    const greeting = this.waitingApps.get(userId)?.greeting;
    if (greeting) this.takeApp(userId).close();
    return greeting?.finish() ?? null;
  }

  /** Hangs up, and resolves once each call's end and voicemail have been reported. */
  async close(): Promise<void> {
    for (const call of this.calls.values()) call.hangUp('dropped');
    this.trunk.stop();
    await this.lastConnection;
    for (const { app } of this.waitingApps.values()) app.close();
    await Promise.all(this.reports);
  }

  private async ringIn(session: RTCSession, request: IncomingRequest): Promise<void> {
    const call = new SipCall(session);
    const callId = await this.listener.ringing(readInvitation(request)).catch((error: unknown) => {
      call.hangUp();
      throw error;
    });
    if (callId !== null) await this.follow(callId, call);
    else if (!session.isEnded()) session.terminate({ status_code: 404 });
  }

  private async follow(callId: string, call: SipCall): Promise<void> {
    this.calls.set(callId, call);
    const { failure, voicemail } = await call.ended;
    this.calls.delete(callId);
    await this.listener.ended(callId, failure);
    if (voicemail) await this.listener.voicemail(callId, voicemail.wav, voicemail.seconds);
  }

  private report(work: Promise<void>): void {
    const settled = work
      .catch((error: unknown) => this.listener.faulted(error))
      .finally(() => this.reports.delete(settled));
    this.reports.add(settled);
  }

  /** Where no app has connected, the call gets a silent one, whose watchdog soon ends it. */
  private takeApp(userId: string): AppAudio {
    const waiting = this.waitingApps.get(userId);
    this.waitingApps.delete(userId);
    return waiting?.app ?? new AppAudio(this.mediaHost(), this.settings.appPorts);
  }

  private openCarrier(): Promise<CarrierAudio> {
    return CarrierAudio.open(this.mediaHost(), this.settings.carrierPorts);
  }

  private mediaHost(): MediaHost {
    const { localAddress } = this.trunk;
    if (localAddress === undefined) throw new Error('The voice line is down.');
    return mediaHostAt(this.settings.mediaAddress ?? localAddress);
  }
}
