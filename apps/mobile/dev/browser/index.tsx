import { Assets as navigationIcons } from '@react-navigation/elements';
import { Asset } from 'expo-asset';
import { registerRootComponent } from 'expo';
import type { ReactNode } from 'react';
import { App } from '../../src/App';
import { createBrowserServices, getPreviewApiUrl } from '../fakes/browser/browser-services';
import { emulateFontScale } from '../fakes/browser/font-scale';
import { isPhoneSized, PhoneFrame } from '../fakes/browser/PhoneFrame';
import { createFakePaymentSheet } from '../fakes/fake-payment-sheet';
import './preview.css';

const { paymentSheet, PaymentSheetHost } = createFakePaymentSheet(getPreviewApiUrl());
const services = createBrowserServices(paymentSheet);
emulateFontScale();

// A phone has these in its bundle. The preview must fetch them before it goes offline.
navigationIcons.forEach((icon: string) => void Asset.loadAsync(icon));

function Preview(): ReactNode {
  return (
    <>
      <App services={services} />
      <PaymentSheetHost />
    </>
  );
}

registerRootComponent(isPhoneSized() ? Preview : PhoneFrame);
