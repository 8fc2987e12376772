import { X509Certificate } from "node:crypto";
import { compactVerify, decodeJwt, decodeProtectedHeader } from "jose";

// Apple's root also vouches for keys that any developer can get. Only these extensions, here as
// DER object identifiers, mark the App Store's own: 1.2.840.113635.100.6.11.1 and …100.6.2.1.
const LEAF_MARKER = Buffer.from("2a864886f76364060b01", "hex");
const INTERMEDIATE_MARKER = Buffer.from("2a864886f76364060201", "hex");

const CHAIN_LENGTH = 3;
const EXTENSIONS_TAG = 0xa3;
const LONG_LENGTH = 0x80;

type DerValue = { tag: number; content: Buffer };

/** Splits DER into the values at its top level. */
const readDer = (der: Buffer): DerValue[] => {
  const values: DerValue[] = [];
  for (let at = 0; at < der.length; ) {
    const first = der.readUInt8(at + 1);
    const lengthBytes = first < LONG_LENGTH ? 0 : first - LONG_LENGTH;
    const start = at + 2 + lengthBytes;
    const end = start + (lengthBytes === 0 ? first : der.readUIntBE(at + 2, lengthBytes));
    values.push({ tag: der.readUInt8(at), content: der.subarray(start, end) });
    at = end;
  }
  return values;
};

const inside = (value: DerValue | undefined): DerValue[] => (value ? readDer(value.content) : []);

/** Node does not list extensions, and a byte search would also match a name that spells one. */
const hasExtension = (certificate: X509Certificate, oid: Buffer): boolean => {
  const [signedPart] = inside(readDer(certificate.raw)[0]);
  const [extensions] = inside(inside(signedPart).find(({ tag }) => tag === EXTENSIONS_TAG));
  return inside(extensions).some((extension) => inside(extension)[0]?.content.equals(oid));
};

const isIssuedBy = (certificate: X509Certificate, issuer: X509Certificate): boolean =>
  issuer.ca && certificate.checkIssued(issuer) && certificate.verify(issuer.publicKey);

const isValidAt = ({ validFrom, validTo }: X509Certificate, timeMs: number): boolean =>
  Date.parse(validFrom) <= timeMs && timeMs <= Date.parse(validTo);

/**
 * The payload of a JWS that the App Store signed, or null. The chain must have been valid when
 * Apple signed, so that a purchase confirmed late still counts.
 */
export const readAppleSigned = async (jws: string, root: X509Certificate): Promise<unknown> => {
  try {
    const chain = decodeProtectedHeader(jws).x5c;
    if (chain?.length !== CHAIN_LENGTH) return null;
    const [leaf, intermediate] = chain.map(
      (der) => new X509Certificate(Buffer.from(der, "base64")),
    );
    if (!leaf || !intermediate) return null;

    await compactVerify(jws, leaf.publicKey, { algorithms: ["ES256"] });
    const payload = decodeJwt(jws);
    const isTrusted =
      isIssuedBy(intermediate, root) &&
      isIssuedBy(leaf, intermediate) &&
      hasExtension(intermediate, INTERMEDIATE_MARKER) &&
      hasExtension(leaf, LEAF_MARKER) &&
      [leaf, intermediate, root].every((link) => isValidAt(link, Number(payload.signedDate)));
    return isTrusted ? payload : null;
  } catch {
    // Nothing above does I/O, so whatever throws is malformed or forged.
    return null;
  }
};
