import { useSelector } from 'react-redux';
import type { DeviceState } from '../store/store';

export const useDeviceState = useSelector.withTypes<DeviceState>();
