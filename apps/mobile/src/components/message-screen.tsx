import type { ComponentProps, ReactNode } from 'react';
import { EmptyState } from '@/ui/empty-state';
import { AppBar } from '@/ui/headers';
import { Screen, ScreenScrollView } from '@/ui/screen';

interface MessageScreenProps extends ComponentProps<typeof EmptyState> {
  /** Omit on a screen that has nowhere to go back to. */
  appBar?: ComponentProps<typeof AppBar>;
  footer?: ReactNode;
}

/** A whole screen that explains why its content cannot be shown. */
export function MessageScreen({ appBar, footer, ...emptyStateProps }: MessageScreenProps) {
  return (
    <Screen>
      {appBar && <AppBar {...appBar} />}
      <ScreenScrollView>
        <EmptyState {...emptyStateProps} />
      </ScreenScrollView>
      {footer}
    </Screen>
  );
}
