import { runCommand } from './runCommand.js';

const USAGE = `Usage: manageKeys.js --project PROJECT_ID ACTION
  issue --name NAME --resorts ID[,ID...] [--role editor|feed]
  list
  revoke KEY_ID`;

const OPTIONS = {
  name: { type: 'string' },
  resorts: { type: 'string' },
  role: { type: 'string', default: 'editor' },
};

const issueKey = async (
  { keyService, recordRepository },
  { name, role, resorts },
) => {
  const resortIds = resorts.split(',').map(id => id.trim());
  const records = await recordRepository.readRecords();
  const key = await keyService.issueKey({ name, role, resortIds });
  return [
    `Issued ${role} key ${key.id} to ${key.name}. It is shown only this once:`,
    key.secret,
    ...resortIds
      .filter(resortId => !records.resorts.some(({ id }) => id === resortId))
      .map(
        resortId =>
          `The resort "${resortId}" does not exist yet; its editor can add it.`,
      ),
  ].join('\n');
};

const formatKey = ({ id, role, name, resortIds, issuedAt, revokedAt }) =>
  [
    id,
    role,
    name,
    resortIds.join(','),
    revokedAt ? `revoked ${revokedAt}` : `issued ${issuedAt}`,
  ].join('\t');

await runCommand(async (backend, { values, positionals: [action, keyId] }) => {
  if (action === 'issue' && values.name && values.resorts) {
    return issueKey(backend, values);
  }
  if (action === 'list') {
    const keys = await backend.keyService.listKeys();
    return keys.map(formatKey).join('\n') || 'No key has been issued.';
  }
  if (action === 'revoke' && keyId) {
    const key = await backend.keyService.revokeKey(keyId);
    return `Revoked key ${key.id} of ${key.name}.`;
  }
  throw new Error(USAGE);
}, OPTIONS);
