import assert from 'node:assert/strict';
import { openCache } from '../../app/src/state/cache';
import { heldRegister } from '../../app/src/state/registers';
import { storageOver } from './tab';

const plain = (value) => value && JSON.parse(JSON.stringify(value));
const withoutRevisions = (draft) =>
  plain(draft && { ...draft, epoch: 0, baseRevision: 0, seen: 0 });

/** Throws unless each phone holds its user's registers as the server has them, and nothing of any other class. */
export async function checkCopies({ phones, classes, setBacks }) {
  assert.deepEqual(setBacks, [], 'an older register replaced a newer one');
  for (const { user, role, removed, tabs, disk } of phones) {
    const own = role === 'student' || removed ? [] : (await user.listRegisterVersions()).items;
    const ownIds = own.map(({ classId }) => classId);
    const registers = own.length
      ? (await user.listRegisters({ query: { classIds: ownIds.join() } })).items
      : [];
    // What the phone would start from, if it were killed now.
    const restarted = await openCache({ account: 'user', storage: storageOver(new Map(disk)) });
    const stored = [...disk].filter(([key]) => key.startsWith('cache:')).join();

    for (const { client } of [...tabs.map((tab) => tab.cache()), restarted]) {
      const { status, role: shown } = client.getQueryData(['getMe']).membership;
      assert(removed ? status === 'removed' : shown === role, 'a phone has an old role');
      const answers = client.getQueryCache().getAll();
      const held = JSON.stringify(answers.map(({ state }) => state.data));
      for (const { id } of classes) {
        const register = registers.find(({ classId }) => classId === id);
        // Another class's sheet may say that it was moved there.
        const named = new RegExp(`"(id|classId)":"${id}","(name|version)"`);
        assert(register || !named.test(held + stored), 'a phone holds a class that it may not see');
        const { askedFor, ...copy } = heldRegister(client, id) ?? {};
        assert.deepEqual(plain(copy), register ?? {}, "a phone's copy is not the server's");
      }
    }
    restarted.client.clear();
  }
}

/** Throws unless each tab shows each sheet as the server reads it, and each draft as it is stored. */
export function checkScreens({ phones }, sheets) {
  for (const { tabs, disk, diskFailed } of phones) {
    for (const tab of tabs) {
      for (const { classId, date, students, session } of sheets) {
        const { rows, visitors, taken } = tab.view(classId, date);
        assert.deepEqual(
          [
            rows.map(({ personId, fullName, present }) => ({ personId, fullName, present })),
            visitors,
            taken,
          ],
          [students, session?.visitors ?? 0, session?.taken ?? false],
          'the phones disagree',
        );
      }
      const { drafts, unkept } = tab.mirrors.drafts.getState();
      // A failure to read a draft hides it, and one to write it is said on the screen.
      if (diskFailed && (unkept || tabs.length > 1)) continue;
      for (const [id, draft] of Object.entries(drafts)) {
        const kept = JSON.parse(disk.get(`draft:user:${id}`) ?? 'null') ?? undefined;
        // The revisions of another epoch are dropped when a draft is read.
        const same = draft?.epoch === kept?.epoch ? plain : withoutRevisions;
        if (draft || !diskFailed)
          assert.deepEqual(same(draft), same(kept), 'a draft is not stored');
      }
    }
  }
}
