import { renderScreen } from '@sayline/dev/testing/app/render-screen';
import { act, screen } from '@testing-library/react-native';
import { useState } from 'react';
import { BackHandler, Platform } from 'react-native';
import { ConfirmDialog } from './ConfirmDialog';
import { Sheet } from './Sheet';
import { Text } from './Text';

function DialogAboveSheet() {
  const [isDialogOpen, setIsDialogOpen] = useState(true);
  return (
    <>
      <Text role="heading">Screen</Text>
      <Sheet isOpen title="Sheet" onClose={jest.fn()} />
      <ConfirmDialog
        isOpen={isDialogOpen}
        title="Dialog"
        message="Are you sure?"
        confirmLabel="Yes"
        onConfirm={jest.fn()}
        onCancel={() => setIsDialogOpen(false)}
      />
    </>
  );
}

afterEach(() => jest.restoreAllMocks());

test('screen readers reach only the topmost overlay', async () => {
  await renderScreen(DialogAboveSheet);

  expect(await screen.findByRole('heading')).toHaveTextContent('Dialog');
});

test('Android’s back button closes only the topmost overlay', async () => {
  jest.replaceProperty(Platform, 'OS', 'android');
  const addEventListener = jest.spyOn(BackHandler, 'addEventListener');
  await renderScreen(DialogAboveSheet);
  await screen.findByRole('heading', { name: 'Dialog' });
  const [, latestBackListener] = addEventListener.mock.lastCall;

  await act(async () => latestBackListener());

  expect(await screen.findByRole('heading')).toHaveTextContent('Sheet');
});
