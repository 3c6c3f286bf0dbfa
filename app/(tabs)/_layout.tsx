import { Tabs } from 'expo-router/js-tabs';

/** The bar is `TabNavigation`, which sits outside this navigator to stay above stacked screens. */
export default function TabsLayout() {
  return <Tabs tabBar={() => null} screenOptions={{ headerShown: false }} />;
}
