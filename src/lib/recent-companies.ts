import AsyncStorage from '@react-native-async-storage/async-storage';
import { z } from 'zod';

const STORAGE_KEY = 'recent-companies';
export const RECENT_COMPANY_LIMIT = 8;

const recentCompanySchema = z.object({
  number: z.string(),
  name: z.string(),
  town: z.string().nullable(),
  status: z.object({
    key: z.string(),
    label: z.string(),
    tone: z.enum(['success', 'warning', 'error', 'neutral']),
  }),
});

export type RecentCompany = z.infer<typeof recentCompanySchema>;

export async function readRecentCompanies(): Promise<RecentCompany[]> {
  const text = await AsyncStorage.getItem(STORAGE_KEY);
  return z.array(recentCompanySchema).parse(JSON.parse(text ?? '[]'));
}

export function writeRecentCompanies(companies: RecentCompany[]): Promise<void> {
  return AsyncStorage.setItem(STORAGE_KEY, JSON.stringify(companies));
}

/** Returns `newer` followed by the other companies of `older`, up to the limit. */
export function mergeRecentCompanies(
  newer: RecentCompany[],
  older: RecentCompany[],
): RecentCompany[] {
  const others = older.filter(({ number }) => !newer.some((company) => company.number === number));
  return [...newer, ...others].slice(0, RECENT_COMPANY_LIMIT);
}
