import { PostScreen } from './screens/PostScreen';

export { PostArticle } from './components/detail/PostArticle';
export { PostCover } from './components/PostCover';
export { usePost } from './hooks/usePosts';
export { HomeScreen } from './screens/HomeScreen';

export const feedScreens = { Post: PostScreen };
