import { DocumentsScreen } from '../../features/documents/DocumentsScreen';
import { Stack } from '../stack';

export type DocumentRoutes = {
  Documents: undefined;
};

export const documentScreens = (
  <>
    <Stack.Screen name="Documents" component={DocumentsScreen} options={{ title: 'Documents' }} />
  </>
);
