import type { Subject } from '../platform/subject';
import { opportunityRoutes } from './opportunityRoutes';
import { pipelineRoutes } from './pipelineRoutes';
import { pipelineReactions } from './reactions';

export const pipelinesSubject: Subject = {
  routes: [...pipelineRoutes, ...opportunityRoutes],
  reactions: pipelineReactions,
};
