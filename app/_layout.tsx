import '@/lib/i18n';

import { AppFrame } from '@/components/shell/app-frame';
import { BackgroundWork } from '@/components/shell/background-work';
import { BooksProvider } from '@/components/shell/books-provider';
import { MainStack } from '@/components/shell/main-stack';
import { OverlayHost } from '@/components/shell/overlay-host';
import { ToastHost } from '@/components/shell/toast-host';

export { FailureScreen as ErrorBoundary } from '@/components/shell/failure-screen';

/** A screen opened by a link has the tabs behind it. */
export const unstable_settings = { anchor: '(tabs)' };

export default function RootLayout() {
  return (
    <AppFrame>
      <BooksProvider>
        <OverlayHost>
          <MainStack />
        </OverlayHost>
        <ToastHost />
        <BackgroundWork />
      </BooksProvider>
    </AppFrame>
  );
}
