import { useState } from 'react';
import { ScrollView, View } from 'react-native';
import { useKeyboardState } from 'react-native-keyboard-controller';
import { useSafeAreaInsets } from 'react-native-safe-area-context';

import type { DevServices } from '../services';
import { BillingControls } from './billing-controls';
import { DevButton, styles } from './controls';
import { PortfolioControls } from './portfolio-controls';

export type DevMenuProps = { services: DevServices; relaunch: () => void };

/** A strip below the app, so that it covers none of the app's controls. */
export function DevMenu(props: DevMenuProps) {
  const [isOpen, setIsOpen] = useState(false);
  const { bottom } = useSafeAreaInsets();
  // A form lifts Save by the keyboard's height, measured from the bottom of the screen.
  if (useKeyboardState((keyboard) => keyboard.isVisible)) return null;
  return (
    <View testID="dev-menu" style={[styles.strip, { paddingBottom: bottom }]}>
      <DevButton label="Dev menu" onPress={() => setIsOpen(!isOpen)} />
      {isOpen && (
        <ScrollView style={styles.panel}>
          <PortfolioControls {...props} />
          <BillingControls billing={props.services.billing} />
        </ScrollView>
      )}
    </View>
  );
}
