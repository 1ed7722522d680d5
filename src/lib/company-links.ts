import { router } from 'expo-router';

export function openCompany(number: string): void {
  router.push({ pathname: '/company/[number]', params: { number } });
}

export function openFiling(number: string, id: string): void {
  router.push({ pathname: '/company/[number]/filing/[id]', params: { number, id } });
}

export function openOfficer(id: string): void {
  router.push({ pathname: '/officer/[id]', params: { id } });
}
