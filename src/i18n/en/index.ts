import { auth } from './auth';
import { batches } from './batches';
import { common } from './common';
import { dashboard } from './dashboard';
import { drafts } from './drafts';
import { editor } from './editor';
import { errors } from './errors';
import { heroes } from './heroes';
import { history } from './history';
import { live } from './live';
import { locations } from './locations';
import { navigation } from './navigation';
import { profile } from './profile';
import { reports } from './reports';
import { stopImport } from './stopImport';
import { validation } from './validation';

export const en = {
  auth,
  batches,
  common,
  dashboard,
  drafts,
  editor,
  errors,
  heroes,
  history,
  live,
  locations,
  navigation,
  profile,
  reports,
  stopImport,
  validation,
};
