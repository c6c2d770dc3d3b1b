import { EditorConsoleScreen } from './screens/EditorConsoleScreen';
import { EditorPostScreen } from './screens/EditorPostScreen';
import { PostFormScreen } from './screens/PostFormScreen';
import { PostResponsesScreen } from './screens/PostResponsesScreen';

export { EditorConsoleRow } from './components/console/EditorConsoleRow';

export const editorScreens = {
  EditorConsole: EditorConsoleScreen,
  EditorPost: EditorPostScreen,
  PostForm: PostFormScreen,
  PostResponses: PostResponsesScreen,
};
