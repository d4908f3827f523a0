import { createContext, use, useState } from 'react';
import type { ReactNode } from 'react';
import { View } from 'react-native';
import type { ScrollViewProps } from 'react-native';
import { KeyboardAwareScrollView, KeyboardStickyView } from 'react-native-keyboard-controller';
import { useSafeAreaInsets } from 'react-native-safe-area-context';
import { Page } from './Page';
import type { PageProps } from './Page';

/** Room under the focused field for its error and its row of keys. */
const UNDER_FIELD = 80;

const FooterHeight = createContext(0);

interface Props extends PageProps {
  footer: ReactNode;
}

/** A page whose footer rides on top of the keyboard. Its content scrolls in a `FormScrollView`. */
export function FormPage({ footer, children, ...header }: Props): ReactNode {
  const [footerHeight, setFooterHeight] = useState(0);
  const { bottom } = useSafeAreaInsets();
  return (
    <Page {...header}>
      <FooterHeight value={footerHeight}>{children}</FooterHeight>
      <KeyboardStickyView offset={{ opened: bottom }}>
        <View
          className="gap-2 border-t border-hairline bg-page px-gutter py-3"
          onLayout={(event) => setFooterHeight(event.nativeEvent.layout.height)}
        >
          {footer}
        </View>
      </KeyboardStickyView>
    </Page>
  );
}

/** Keeps the focused field above the keyboard and the footer. */
export function FormScrollView(scroll: ScrollViewProps): ReactNode {
  return <KeyboardAwareScrollView bottomOffset={use(FooterHeight) + UNDER_FIELD} {...scroll} />;
}
