import { CreditBalance } from '@/components/common/CreditBalance';
import { StackHeader } from '@/components/common/Header';
import { Screen } from '@/components/common/Screen';

export function StoreScreen() {
  return (
    <Screen
      header={
        <StackHeader isModal>
          <CreditBalance />
        </StackHeader>
      }
    >
      {null}
    </Screen>
  );
}
