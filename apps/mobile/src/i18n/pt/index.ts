import { archive } from './archive';
import { assignments } from './assignments';
import { camera } from './camera';
import { common } from './common';
import { dataSaver } from './data-saver';
import { failure } from './failure';
import { flag } from './flag';
import { format } from './format';
import { imports } from './imports';
import { library } from './library';
import { location } from './location';
import { media } from './media';
import { notifications } from './notifications';
import { missedVisit } from './missed-visit';
import { products } from './products';
import { password } from './password';
import { profile } from './profile';
import { reports } from './reports';
import { review } from './review';
import { signIn } from './sign-in';
import { status } from './status';
import { stores } from './stores';
import { summary } from './summary';
import { survey } from './survey';
import { syncQueue } from './sync-queue';
import { tabs } from './tabs';
import { templates } from './templates';
import { team } from './team';
import { today } from './today';
import { unplannedVisit } from './unplanned-visit';
import { validation } from './validation';
import { visit } from './visit';
import { webSurvey } from './web-survey';

export const pt = {
  archive,
  assignments,
  camera,
  common,
  dataSaver,
  failure,
  flag,
  format,
  imports,
  library,
  location,
  media,
  notifications,
  missedVisit,
  products,
  password,
  profile,
  reports,
  review,
  signIn,
  status,
  stores,
  summary,
  survey,
  syncQueue,
  tabs,
  templates,
  team,
  today,
  unplannedVisit,
  validation,
  visit,
  webSurvey,
};
