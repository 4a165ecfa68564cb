import type { BottomTabScreenProps } from '@react-navigation/bottom-tabs';
import type { CompositeScreenProps, NavigatorScreenParams } from '@react-navigation/native';
import type { NativeStackScreenProps } from '@react-navigation/native-stack';
import type { Rect } from '../domain/geometry';
import type { MissingQuestion } from '../services/omr/clipWrongQuestions';
import type { SetupSource } from '../services/omr/loadSetupDefaults';

export type TabRoutes = {
  Library: undefined;
  PastPapers: undefined;
  Omr: undefined;
  Settings: undefined;
};

export type StackRoutes = {
  Tabs: NavigatorScreenParams<TabRoutes> | undefined;
  Reader: {
    documentId: string;
    /** Overrides the last reading position. */
    pageId?: string;
    /** The 0–1 position in `pageId` to scroll to. */
    offsetY?: number;
    /** Opens a split view with this document in the second pane. */
    secondDocumentId?: string;
    /** Opens the document's search with this text. */
    searchText?: string;
    /** The OMR attempt whose ink the first pane displays. */
    omrSessionId?: string;
  };
  OmrSetup: SetupSource;
  OmrSheet: {
    sessionId: string;
    /** Overrides the paper's last reading position. */
    pageId?: string;
    /** The 0–1 region of `pageId` to scroll to and outline. */
    questionRect?: Rect;
    /** The row of the card to scroll to. */
    questionIndex?: number;
  };
  OmrResult: { sessionId: string };
  OmrManualClips: { sessionId: string; documentId: string; noteId: string; questions: MissingQuestion[] };
  Review: undefined;
  Trash: undefined;
  About: undefined;
};

export type StackScreenProps<Name extends keyof StackRoutes> = NativeStackScreenProps<StackRoutes, Name>;

export type TabScreenProps<Name extends keyof TabRoutes> = CompositeScreenProps<
  BottomTabScreenProps<TabRoutes, Name>,
  NativeStackScreenProps<StackRoutes>
>;

/* eslint-disable @typescript-eslint/no-empty-object-type -- React Navigation types `useNavigation` by this merge. */
declare global {
  namespace ReactNavigation {
    interface RootParamList extends StackRoutes {}
  }
}
