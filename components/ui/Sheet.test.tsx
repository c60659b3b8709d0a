import { fireEvent, render, screen } from '@testing-library/react-native';
import { useState } from 'react';
import { TextInput } from 'react-native';

import { ActionSheet } from '@/components/ui/ActionSheet';
import { Button } from '@/components/ui/Button';
import { Sheet } from '@/components/ui/Sheet';
import { TextField } from '@/components/ui/TextField';
import { UiProvider } from '@/components/ui/UiProvider';
import { ServicesContext } from '@/context/ServicesContext';
import { simulateAndroidBack } from '@/dev/testing/androidBack';

const services = { SheetTextInput: (props) => <TextInput {...props} testID="sheet-input" /> };

function ListingMenu() {
  const [openSheet, setOpenSheet] = useState(null);
  const closeSheet = () => setOpenSheet(null);
  const actions = [{ label: 'Report', onPress: () => setOpenSheet('report') }];
  return (
    <>
      <Button label="More" onPress={() => setOpenSheet('menu')} />
      <ActionSheet
        isOpen={openSheet === 'menu'}
        onClose={closeSheet}
        title="Options"
        actions={actions}
      />
      <Sheet isOpen={openSheet === 'report'} onClose={closeSheet} title="Report listing">
        <TextField label="Details" />
      </Sheet>
    </>
  );
}

function pressButton(name) {
  fireEvent.press(screen.getByRole('button', { name }));
}

beforeEach(() => {
  render(
    <ServicesContext value={services}>
      <UiProvider>
        <ListingMenu />
      </UiProvider>
    </ServicesContext>,
  );
});

test('renders nothing while closed', () => {
  expect(screen.queryByRole('heading')).not.toBeOnTheScreen();
});

test('hides the screen from screen readers while open', () => {
  pressButton('More');

  expect(screen.queryByRole('button', { name: 'More' })).not.toBeOnTheScreen();
});

test('exposes the screen again after closing', () => {
  pressButton('More');
  pressButton('Cancel');

  expect(screen.getByRole('button', { name: 'More' })).toBeOnTheScreen();
});

test('closes on Android Back', async () => {
  const pressBack = simulateAndroidBack();
  pressButton('More');

  await pressBack();

  expect(screen.queryByRole('heading')).not.toBeOnTheScreen();
});

test('an action replaces its menu with another sheet', () => {
  pressButton('More');
  pressButton('Report');

  expect(screen.getByRole('heading')).toHaveTextContent('Report listing');
});

test('a text field inside a sheet uses the sheet input', () => {
  pressButton('More');
  pressButton('Report');

  expect(screen.getByLabelText('Details')).toHaveProp('testID', 'sheet-input');
});
