import type { Subject } from '../platform/subject';
import { registerWeb } from './routes';

export const webSubject: Subject = { serveFiles: http => registerWeb(http) };
