import { useNavigation } from '@react-navigation/native';
import { act, fireEvent, screen } from '@testing-library/react-native';
import { useForm } from 'react-hook-form';
import { Dimensions } from 'react-native';

import { renderComponent } from '@/dev/testing/renderComponent';

import { FormTextField } from './FormControls';
import { FormScreen } from './FormScreen';

function renderForm(save = async () => true) {
  return renderComponent(function NameForm() {
    const navigation = useNavigation();
    const { control, handleSubmit, formState } = useForm({ defaultValues: { name: '' } });
    const submitForm = handleSubmit(async () => {
      if (await save()) navigation.goBack();
    });
    return (
      <FormScreen title="New tank" isDirty={formState.isDirty} onSubmit={submitForm}>
        <FormTextField control={control} name="name" label="Name" />
      </FormScreen>
    );
  });
}

const enterName = () => act(async () => fireEvent.changeText(screen.getByLabelText('Name'), 'A1'));
const pressButton = (name) =>
  act(async () => fireEvent.press(screen.getByRole('button', { name })));

function setFontScale(fontScale: number) {
  Dimensions.set({ window: { ...Dimensions.get('window'), fontScale } });
}

beforeEach(() => setFontScale(1));

test('at a large font scale, the footer has no Cancel button', () => {
  setFontScale(2);
  renderForm();
  expect(screen.queryByRole('button', { name: 'Cancel' })).toBeNull();
});

test('an unedited form closes without confirmation', async () => {
  const { getRouteNames } = renderForm();
  await pressButton('Cancel');
  expect(getRouteNames()).toEqual(['Home']);
});

test('an edited form closes when discarding is confirmed', async () => {
  const { getRouteNames } = renderForm();
  await enterName();
  await pressButton('Close');
  await pressButton('Discard');
  expect(getRouteNames()).toEqual(['Home']);
});

test('an edited form keeps its input when discarding is declined', async () => {
  renderForm();
  await enterName();
  await pressButton('Cancel');
  await pressButton('Keep editing');
  expect(screen.getByLabelText('Name')).toHaveDisplayValue('A1');
});

test('a successful submit closes the form without confirmation', async () => {
  const { getRouteNames } = renderForm();
  await enterName();
  await pressButton('Save');
  expect(getRouteNames()).toEqual(['Home']);
});

test('closing after a failed submit requires confirmation', async () => {
  renderForm(async () => false);
  await enterName();
  await pressButton('Save');
  await pressButton('Cancel');
  expect(screen.getByText('Discard changes?')).toBeVisible();
});
