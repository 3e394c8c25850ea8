import { arktypeResolver } from '@hookform/resolvers/arktype';
import { useForm, type UseFormReturn } from 'react-hook-form';
import type { SavedRouter } from '@/storage/tables/routers';
import { routerFields, startingFields, type Fields, type TypedFields } from './router-fields';

export type RouterForm = UseFormReturn<TypedFields, unknown, Fields>;

export function useRouterForm(saved: SavedRouter | undefined): RouterForm {
  return useForm({ resolver: arktypeResolver(routerFields), defaultValues: startingFields(saved) });
}
