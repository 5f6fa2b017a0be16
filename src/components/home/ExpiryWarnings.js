import { useNavigation } from '@react-navigation/native';
import { useGetBalancesQuery } from '../../services/balances.service';
import { ExpiryWarning } from '../balances/ExpiryWarning';

export function ExpiryWarnings() {
  const navigation = useNavigation();
  const { data } = useGetBalancesQuery({});
  return data?.items.flatMap(({ leaveTypeId, name, warnings }) =>
    warnings.map(warning => (
      <ExpiryWarning
        key={`${leaveTypeId} ${warning.carried}`}
        name={name}
        warning={warning}
        action={{
          label: 'See why',
          onPress: () => navigation.navigate('Balance', { leaveTypeId }),
        }}
      />
    )),
  );
}
