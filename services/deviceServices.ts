import { createAudioPlayer } from '@/services/audioPlayer';
import CaseMap from '@/services/caseMap';
import { openEventSocket } from '@/services/eventSocket';
import { fileStorage } from '@/services/fileStorage';
import { layoutDirection } from '@/services/layoutDirection';
import Pager from '@/services/pager';
import { screenReader } from '@/services/screenReader';
import { shareService } from '@/services/shareService';
import { tokenStorage } from '@/services/tokenStorage';
import WebPage from '@/services/webPage';
import { createWidgetService } from '@/services/widgetService';

/** The native implementations that the release and the development build share. */
export const deviceServices = {
  audioPlayer: createAudioPlayer(),
  fileStorage,
  layoutDirection,
  openEventSocket,
  CaseMap,
  Pager,
  screenReader,
  shareService,
  tokenStorage,
  WebPage,
  widgetService: createWidgetService(),
};
