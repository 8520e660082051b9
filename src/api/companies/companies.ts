import { AppError } from '@garaa/domain/common/errors';
import { idSchema } from '@garaa/domain/common/fields';
import { companySchema, type Company } from '@garaa/domain/companies/company';
import { collection, doc } from 'firebase/firestore';
import { fetchDocument } from '../core/documents';
import type { FirebaseHandles } from '../core/firebase';
import { fetchNameMatches } from '../core/nameSearch';
import { fetchPage, type Page, type PageCursor } from '../core/pages';

/** Rejects with `not_found` for an unknown id, and for a malformed one from a link. */
export async function fetchCompany(
  { firestore }: FirebaseHandles,
  companyId: string,
): Promise<Company> {
  if (!idSchema.safeParse(companyId).success) {
    throw new AppError('not_found', `Malformed companyId=${companyId}`);
  }
  return fetchDocument(doc(firestore, 'companies', companyId), companySchema);
}

/** The companies whose name matches `text`, oldest first. A blank `text` lists them all. */
export async function searchCompanies(
  { firestore }: FirebaseHandles,
  text: string,
  cursor: PageCursor | null,
): Promise<Page<Company>> {
  const companies = collection(firestore, 'companies');
  // Registering a company must not be a way to the top of the list.
  const options = { orderField: 'createdAt', direction: 'asc', cursor } as const;
  const page = await (text === ''
    ? fetchPage(companies, companySchema, options)
    : fetchNameMatches(companies, companySchema, {
        ...options,
        text,
        getName: ({ name }) => name,
      }));
  // A company without members is kept only for the applications that refer to it.
  return { ...page, items: page.items.filter(({ memberCount }) => memberCount > 0) };
}
