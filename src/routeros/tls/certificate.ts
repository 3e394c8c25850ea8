import { sha256 } from '@noble/hashes/sha2.js';
import { bytesToHex } from '@noble/hashes/utils.js';
import { malformedReply } from '../failure';
import { BIT_STRING, derValues, SEQUENCE, type DerValue } from './der';

export interface Certificate {
  /** SHA-256 of the whole certificate, in hex: what the router lists as its fingerprint. */
  fingerprint: string;
  /** The value for `Endpoint.pinnedKey`. It survives a renewal that keeps the key. */
  keyHash: string;
  /** Common names, where the certificate has them. */
  subject?: string;
  issuer?: string;
  /** The last day, as `2027-01-31`. */
  validUntil?: string;
}

const VERSION_TAG = 0xa0;
const UTC_TIME_TAG = 0x17;
const COMMON_NAME_OID = '550403';

export function parseCertificate(der: Uint8Array): Certificate {
  const [signed] = derValues(derValues(der)[0]?.content);
  const fields = derValues(signed?.content);
  const [, , issuer, validity, subject, keyInfo] = fields[0]?.tag === VERSION_TAG ? fields.slice(1) : fields;
  const key = keyBits(keyInfo);
  if (!key) throw malformedReply();
  return {
    fingerprint: bytesToHex(sha256(der)),
    keyHash: bytesToHex(sha256(key)),
    subject: commonName(subject),
    issuer: commonName(issuer),
    validUntil: day(derValues(validity?.content)[1]),
  };
}

/** Android and the computer give the key inside a SubjectPublicKeyInfo, iOS gives it bare. */
export function hashPeerKey(peerKey: Uint8Array): string {
  return bytesToHex(sha256(keyBits(derValues(peerKey)[0]) ?? peerKey));
}

function keyBits(keyInfo: DerValue | undefined): Uint8Array | undefined {
  if (keyInfo?.tag !== SEQUENCE) return undefined;
  const [algorithm, bits] = derValues(keyInfo.content);
  return algorithm?.tag === SEQUENCE && bits?.tag === BIT_STRING ? bits.content.subarray(1) : undefined;
}

function commonName(name: DerValue | undefined): string | undefined {
  for (const part of derValues(name?.content)) {
    const [oid, value] = derValues(derValues(part.content)[0]?.content);
    if (oid && value && bytesToHex(oid.content) === COMMON_NAME_OID) return text(value).slice(0, 64);
  }
  return undefined;
}

function day(time: DerValue | undefined): string | undefined {
  if (!time) return undefined;
  const digits = text(time);
  const century = time.tag !== UTC_TIME_TAG ? '' : digits < '50' ? '20' : '19';
  return /^(\d{4})(\d\d)(\d\d)/
    .exec(century + digits)
    ?.slice(1)
    .join('-');
}

function text({ content }: DerValue): string {
  return new TextDecoder().decode(content);
}
