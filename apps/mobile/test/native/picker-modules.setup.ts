// On Android the picker asks for its native modules as soon as the editor is loaded.
for (const name of ["DatePicker", "TimePicker", "MaterialDatePicker", "MaterialTimePicker"]) {
  jest.doMock(`@react-native-community/datetimepicker/src/specs/NativeModule${name}`, () => ({
    __esModule: true,
    default: { open: jest.fn(), dismiss: jest.fn() },
  }));
}
