import { addDays, type Role } from '@rigseat/domain';

import type { Db } from '../../src/db/connect';
import { insertAccount, insertMember } from '../builders';

const CREWS = [
  {
    qualifications: ['firefighter', 'engineer'],
    names:
      'Rosa Okafor, Dana Whitfield, Marcus Bell, Hana Sato, Gus Petrakis, Lena Kowalski, Owen Tull, Ruth Adeyemi, Victor Salas, Bea Norgaard',
  },
  {
    qualifications: ['firefighter', 'emt'],
    names:
      'Nell Abara, Theo Lindqvist, Fay O’Dell, Imani Brooks, Kit Ramirez, Pete Yoder, Zoe Castellano, Eli Marsh, Tara Nguyen, Hugo Brandt, Uma Raman, Joel Fontaine, Maximiliana Featherstonehaugh-Villanueva',
  },
  {
    qualifications: ['emt'],
    names:
      'Wes Harlan, Dee Vance, Lou Tanaka, Mira Haddad, Quinn Ellery, Yara Costa, Ben Osei, Cora Lund',
  },
  {
    qualifications: ['emt', 'medic'],
    names:
      'June Park, Amir Darzi, Cal Vance, Inés Muñoz, Noor Siddiqui, Ray Delacroix, Sol Reyes, Greta Holm, Ivan Petrov',
  },
];

const ROLES: Record<string, Role> = { dana: 'admin', rosa: 'officer', marcus: 'officer' };

/** Everyone can sign in, with their first name at example.org. */
export async function addRoster(
  db: Db,
  departmentId: string,
  passwordHash: string,
  today: string,
): Promise<void> {
  let count = 0;
  for (const { qualifications, names } of CREWS) {
    for (const displayName of names.split(', ')) {
      const firstName = displayName.replace(/ .*/, '').replace('é', 'e').toLowerCase();
      const email = `${firstName}@example.org`;
      const expiries = qualifications.map((key, index) => [
        key,
        addDays(today, 150 + count * 13 + index * 170),
      ]);
      const certifications = Object.fromEntries(expiries);
      if (firstName === 'nell') certifications.emt = addDays(today, 21);
      if (firstName === 'cal') certifications.medic = addDays(today, 8);

      await insertMember(db, {
        departmentId,
        accountId: await insertAccount(db, email, passwordHash),
        displayName,
        email,
        phone: `555-0${100 + count}`,
        role: ROLES[firstName],
        qualifications,
        certifications,
      });
      count += 1;
    }
  }
}
