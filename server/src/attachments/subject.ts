import type { Subject } from '../platform/subject';
import { attachmentRoutes } from './routes';
import { forgetUnsentFile } from './storeFile';

export const attachmentsSubject: Subject = { routes: attachmentRoutes, jobs: [forgetUnsentFile] };
