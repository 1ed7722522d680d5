import AsyncStorage from '@react-native-async-storage/async-storage';
import * as v from 'valibot';

const STORAGE_KEY = 'recent-companies';
export const RECENT_COMPANY_LIMIT = 8;

const recentCompanySchema = v.object({
  number: v.string(),
  name: v.string(),
  town: v.nullable(v.string()),
  status: v.object({
    key: v.string(),
    label: v.string(),
    tone: v.picklist(['success', 'warning', 'error', 'neutral']),
  }),
});

export type RecentCompany = v.InferOutput<typeof recentCompanySchema>;

export async function readRecentCompanies(): Promise<RecentCompany[]> {
  const text = await AsyncStorage.getItem(STORAGE_KEY);
  return v.parse(v.array(recentCompanySchema), JSON.parse(text ?? '[]'));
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
