import type { Subject } from '../platform/subject';
import { campaignReactions } from './reactions';
import { campaignRoutes } from './routes';
import { advanceCampaign } from './sending';

export const campaignsSubject: Subject = {
  routes: campaignRoutes,
  jobs: [advanceCampaign],
  reactions: campaignReactions,
};
