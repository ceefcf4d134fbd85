import { router, type Href } from 'expo-router';

/** Goes to a screen with nothing behind it. Call it from a screen of the root stack. */
export function startOver(href: Href): void {
  if (router.canDismiss()) router.dismissAll();
  router.replace(href);
}
