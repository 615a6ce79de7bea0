import type { Catalogue } from '../index';
import { activity, withReason } from './activity';
import { tableExports } from './exports';
import { files } from './files';
import { imports } from './imports';
import { messages } from './messages';
import { mileage } from './mileage';
import { pay } from './pay';
import { payRules } from './payRules';
import { people } from './people';
import { refusals } from './refusals';
import { signIn } from './signIn';
import { standInPage } from './standInPage';

export const korean: Catalogue = {
  refusals,
  activity,
  withReason,
  messages,
  pay,
  payRules,
  mileage,
  files,
  imports,
  exports: tableExports,
  people,
  signIn,
  standInPage,
};
