import AsyncStorage from '@react-native-async-storage/async-storage';
import { addMonths } from 'date-fns/addMonths';
import { randomUUID } from 'expo-crypto';
import { Alert, Platform } from 'react-native';

import type { Billing, Offer, StoreEntitlement } from '@/services/pro/billing';

import { readLocalReceipt } from '../local-receipt';

const STORAGE_KEY = 'local-billing';
const END_QUESTION = 'End the local subscription now?';

const OFFERS: Offer[] = [
  { planId: 'pro-yearly', period: 'yearly', price: '£39.99' },
  { planId: 'pro-monthly', period: 'monthly', price: '£5.99' },
];

async function getEntitlement() {
  const receipt = (await AsyncStorage.getItem(STORAGE_KEY)) ?? '';
  const subscription = readLocalReceipt(receipt);
  return subscription && { ...subscription, receipt };
}

async function subscribeUntil(expiresAt: Date): Promise<StoreEntitlement> {
  const id = (await getEntitlement())?.id ?? randomUUID();
  const receipt = JSON.stringify({ id, expiresAt });
  await AsyncStorage.setItem(STORAGE_KEY, receipt);
  return { receipt, expiresAt };
}

async function confirmEnding(): Promise<boolean> {
  if (Platform.OS === 'web') return window.confirm(END_QUESTION);
  return new Promise((resolve) =>
    Alert.alert(END_QUESTION, undefined, [
      { text: 'Keep it', onPress: () => resolve(false) },
      { text: 'End it', onPress: () => resolve(true) },
    ]),
  );
}

/** A store that charges nothing, and keeps its one subscription on the device. */
export const localBilling: Billing = {
  getOffers: async () => OFFERS,
  purchase: (planId) => subscribeUntil(addMonths(new Date(), planId === 'pro-yearly' ? 12 : 1)),
  restore: getEntitlement,
  getEntitlement,
  async manage() {
    if (await confirmEnding()) await subscribeUntil(new Date());
  },
};
