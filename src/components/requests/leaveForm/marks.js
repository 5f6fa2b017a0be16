// The marks on a day differ in shape as well as colour. The grid and its legend share them.
import { StyleSheet, View } from 'react-native';
import { FeatherIcon } from '../../ui/FeatherIcon';

export const nameOfBooking = ({ leaveTypeName, status }) =>
  status === 'pending' ? `${leaveTypeName} (waiting)` : leaveTypeName;

export function HolidayMark({ color }) {
  return <FeatherIcon name="flag" size={11} tone="warning" color={color} />;
}

/** A bar in the type's colour, hollow while the request waits. */
export function BookingMark({ booking, color = booking.color, style }) {
  const fill = booking.status !== 'pending' && { backgroundColor: color };
  return <View style={[styles.bar, { borderColor: color }, fill, style]} />;
}

const styles = StyleSheet.create({
  bar: { width: 20, height: 5, borderRadius: 3, borderWidth: 1 },
});
