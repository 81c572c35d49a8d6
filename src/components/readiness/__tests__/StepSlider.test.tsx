import { fireEvent, render, screen } from '@testing-library/react-native';
import { useState } from 'react';
import { GestureHandlerRootView } from 'react-native-gesture-handler';
import { ServicesContext } from '../../../context/ServicesContext';
import { StepSlider } from '../StepSlider';

const services = { haptics: { triggerFeedback: jest.fn() } };

function ControlledSlider() {
  const [value, setValue] = useState(null);
  return (
    <GestureHandlerRootView>
      <ServicesContext value={services}>
        <StepSlider
          label="Stress"
          stepLabels={['Low', 'High']}
          value={value}
          onChange={setValue}
          color="green"
        />
      </ServicesContext>
    </GestureHandlerRootView>
  );
}

test('a screen reader moves the slider from its empty state and stops at both ends', () => {
  render(<ControlledSlider />);
  const getSlider = () => screen.getByLabelText('Stress');
  expect(getSlider()).toHaveAccessibilityValue({ text: 'Not answered' });
  for (const [actionName, text] of [
    ['decrement', 'Low'],
    ['decrement', 'Low'],
    ['increment', 'High'],
    ['increment', 'High'],
  ]) {
    fireEvent(getSlider(), 'accessibilityAction', { nativeEvent: { actionName } });
    expect(getSlider()).toHaveAccessibilityValue({ text });
  }
  expect(services.haptics.triggerFeedback).toHaveBeenCalledTimes(2);
});
