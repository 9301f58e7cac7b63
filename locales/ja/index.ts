import about from './about.json';
import account from './account.json';
import caseStrings from './case.json';
import caseFile from './caseFile.json';
import common from './common.json';
import crash from './crash.json';
import downloads from './downloads.json';
import gate from './gate.json';
import highlights from './highlights.json';
import home from './home.json';
import library from './library.json';
import links from './links.json';
import notifications from './notifications.json';
import player from './player.json';
import premium from './premium.json';
import reader from './reader.json';
import settings from './settings.json';
import shelf from './shelf.json';
import signIn from './signIn.json';
import spread from './spread.json';
import subscription from './subscription.json';
import sync from './sync.json';
import unlock from './unlock.json';
import verdict from './verdict.json';
import widget from './widget.json';

export const ja = {
  about,
  account,
  case: caseStrings,
  caseFile,
  common,
  crash,
  downloads,
  gate,
  highlights,
  home,
  library,
  links,
  notifications,
  player,
  premium,
  reader,
  settings,
  shelf,
  signIn,
  spread,
  subscription,
  sync,
  unlock,
  verdict,
  widget,
};
