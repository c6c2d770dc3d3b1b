import { PostScreen } from './screens/PostScreen';

export { COVER_ASPECT_RATIO } from './components/cards/NewsCard';
export { PostArticle } from './components/detail/PostArticle';
export { usePost } from './hooks/usePosts';
export { HomeScreen } from './screens/HomeScreen';

export const feedScreens = { Post: PostScreen };
