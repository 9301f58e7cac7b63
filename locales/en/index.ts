import caseStrings from './case.json';
import caseFile from './caseFile.json';
import common from './common.json';
import downloads from './downloads.json';
import gate from './gate.json';
import home from './home.json';
import library from './library.json';
import reader from './reader.json';
import settings from './settings.json';
import signIn from './signIn.json';
import sync from './sync.json';
import unlock from './unlock.json';
import verdict from './verdict.json';

export const en = {
  case: caseStrings,
  caseFile,
  common,
  downloads,
  gate,
  home,
  library,
  reader,
  settings,
  signIn,
  sync,
  unlock,
  verdict,
};
