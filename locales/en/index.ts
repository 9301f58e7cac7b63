import caseStrings from './case.json';
import common from './common.json';
import home from './home.json';
import library from './library.json';

export const en = {
  case: caseStrings,
  common,
  home,
  library,
};
