import { type Href, router } from 'expo-router';

/** A screen opened by a link may have nothing behind it. */
export function goBack() {
  if (router.canGoBack()) router.back();
  else router.replace('/');
}

/** Closes whatever is stacked above the tabs, so that they are never opened twice. */
export function openTab(href: Href) {
  if (router.canDismiss()) router.dismissTo(href);
  else router.navigate(href);
}
