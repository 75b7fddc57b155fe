import { endpoints } from '@hoa/contract';
import { useState, type ReactNode } from 'react';
import { useEndpointQuery } from '../../../api/hooks';
import { QueryGate } from '../../../components/screens/QueryScreen';
import type { ScreenProps } from '../../../navigation/stack';
import { SaleForm } from './SaleForm';
import { SaleResult, type RecordedSale } from './SaleResult';

export function SellUnitScreen({ route }: ScreenProps<'SellUnit'>): ReactNode {
  const query = useEndpointQuery(endpoints.getUnit, route.params);
  const [sale, setSale] = useState<RecordedSale>();
  if (sale !== undefined) {
    return <SaleResult sale={sale} />;
  }
  return (
    <QueryGate query={query} subject="this unit">
      {(unit) => <SaleForm unit={unit} onRecorded={setSale} />}
    </QueryGate>
  );
}
