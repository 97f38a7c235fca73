import { renderScreen } from '@sayline/dev/testing/app/render-screen';
import { fireEvent, screen, waitFor } from '@testing-library/react-native';
import { LanguagePickerSheet } from './LanguagePickerSheet';

const LANGUAGE_CODES = ['es', 'de', 'ar', 'fr'];

async function renderPicker() {
  const onSelect = jest.fn();
  const { services } = await renderScreen(() => (
    <LanguagePickerSheet
      isOpen
      hasAuto
      title="Language"
      languageCodes={LANGUAGE_CODES}
      onClose={jest.fn()}
      onSelect={onSelect}
    />
  ));
  await screen.findByRole('radio', { name: 'Auto' });
  return { onSelect, services };
}

function getListedNames() {
  return screen.getAllByRole('radio').map(row => row.props.accessibilityLabel);
}

test('lists Auto and then the given languages by name', async () => {
  await renderPicker();

  expect(getListedNames()).toEqual(['Auto', 'Arabic', 'French', 'German', 'Spanish']);
});

test('finds a language by its native name, whatever the case and accents', async () => {
  await renderPicker();

  fireEvent.changeText(screen.getByLabelText('Search languages'), ' ESPANOL ');

  expect(getListedNames()).toEqual(['Spanish']);
});

test('reports the code of the chosen language', async () => {
  const { onSelect } = await renderPicker();

  fireEvent.press(screen.getByRole('radio', { name: 'French' }));

  await waitFor(() => expect(onSelect).toHaveBeenCalledWith('fr'));
});

test('a chosen language moves to the top', async () => {
  await renderPicker();

  fireEvent.press(screen.getByRole('radio', { name: 'Spanish' }));

  await screen.findByRole('heading', { name: 'Recent' });
  expect(getListedNames()).toEqual(['Auto', 'Spanish', 'Arabic', 'French', 'German']);
});

test('a recent language that cannot be saved is reported', async () => {
  const { services } = await renderPicker();
  await services.sqlDriver.refuseWrites();

  fireEvent.press(screen.getByRole('radio', { name: 'Spanish' }));

  expect(await screen.findByText(/Something went wrong/)).toBeOnTheScreen();
});
