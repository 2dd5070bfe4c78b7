/* Stands in for the native halves of Android's date and time dialogs, without which their package cannot load. */

const mockDatePicker = { open: jest.fn() };
const mockTimePicker = { open: jest.fn() };

jest.mock("@react-native-community/datetimepicker/src/specs/NativeModuleDatePicker", () => mockDatePicker);
jest.mock("@react-native-community/datetimepicker/src/specs/NativeModuleTimePicker", () => mockTimePicker);
jest.mock("@react-native-community/datetimepicker/src/specs/NativeModuleMaterialDatePicker", () => ({}));
jest.mock("@react-native-community/datetimepicker/src/specs/NativeModuleMaterialTimePicker", () => ({}));

/** The next two dialogs, for the day and then the time, answer with this moment. */
export function pickOnAndroid(timestamp) {
    mockDatePicker.open.mockResolvedValueOnce({ action: "dateSetAction", timestamp });
    mockTimePicker.open.mockResolvedValueOnce({ action: "timeSetAction", timestamp });
}
