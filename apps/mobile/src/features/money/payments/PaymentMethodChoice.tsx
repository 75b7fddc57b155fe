import { describePaymentMethods, endpoints, type OnlinePaymentMethod } from '@hoa/contract';
import { xor } from 'es-toolkit';
import { useState, type ReactNode } from 'react';
import { useCacheUpdate, useEndpointMutation } from '../../../api/hooks';
import { useAction } from '../../../components/actions/use-action';
import { useFeedback } from '../../../components/actions/use-feedback';
import { Footnote, RowGroup, Section, SelectionRow } from '../../../ui';

const CHOICES: { paymentMethods: OnlinePaymentMethod[]; title: string; subtitle: string }[] = [
  { paymentMethods: ['card', 'bank'], title: 'Cards and bank accounts', subtitle: 'Easiest for owners' },
  {
    paymentMethods: ['bank'],
    title: 'Bank accounts only',
    subtitle: 'Much lower fees; clears in 4 business days',
  },
  { paymentMethods: ['card'], title: 'Cards only', subtitle: 'Higher fees; clears at once' },
];

/** The mark moves at once, and moves back if saving fails. */
export function PaymentMethodChoice({ savedMethods }: { savedMethods: OnlinePaymentMethod[] }): ReactNode {
  const { showSuccess } = useFeedback();
  const [requestedMethods, setRequestedMethods] = useState(savedMethods);
  const updateCache = useCacheUpdate(endpoints.getPaymentAccount);
  const setPaymentMethods = useEndpointMutation(endpoints.setPaymentMethods);
  const saveAction = useAction(async (paymentMethods: OnlinePaymentMethod[]) => {
    setRequestedMethods(paymentMethods);
    await setPaymentMethods({ paymentMethods });
    updateCache({}, (state) => ({ ...state, paymentMethods }));
    showSuccess(`You now take ${describePaymentMethods(paymentMethods)}.`);
  });
  const shownMethods = saveAction.isRunning ? requestedMethods : savedMethods;
  return (
    <Section title="What you take">
      <RowGroup>
        {CHOICES.map(({ paymentMethods, ...text }) => (
          <SelectionRow
            key={text.title}
            role="radio"
            isSelected={xor(paymentMethods, shownMethods).length === 0}
            onPress={() => saveAction.run(paymentMethods)}
            {...text}
          />
        ))}
      </RowGroup>
      <Footnote>Autopay that is already on keeps its card or bank account.</Footnote>
    </Section>
  );
}
