import { generateKeyPairSync, type KeyObject, sign } from "node:crypto";

// Node reads certificates but cannot make them, so this writes the little DER that one needs.

const der = (tag: number, ...parts: Buffer[]): Buffer => {
  const content = Buffer.concat(parts);
  const size = content.length;
  const long = size < 0x100 ? [0x81, size] : [0x82, size >> 8, size & 0xff];
  return Buffer.concat([Buffer.from([tag, ...(size < 0x80 ? [size] : long)]), content]);
};

const sequence = (...parts: Buffer[]): Buffer => der(0x30, ...parts);

const base128 = (value: number, more = 0): number[] => [
  ...(value > 0x7f ? base128(value >> 7, 0x80) : []),
  (value & 0x7f) | more,
];

const oid = (dotted: string): Buffer => {
  const [first = 0, second = 0, ...rest] = dotted.split(".").map(Number);
  return der(0x06, Buffer.from([first * 40 + second, ...rest.flatMap((arc) => base128(arc))]));
};

const commonName = (name: string): Buffer =>
  sequence(der(0x31, sequence(oid("2.5.4.3"), der(0x0c, Buffer.from(name)))));

const yearStart = (year: number): Buffer => der(0x18, Buffer.from(`${year}0101000000Z`));

const extension = (id: string, value: Buffer): Buffer => sequence(oid(id), der(0x04, value));

const ECDSA_SHA256 = sequence(oid("1.2.840.10045.4.3.2"));
const TRUE = der(0x01, Buffer.from([0xff]));

export type Certified = { name: string; der: Buffer; privateKey: KeyObject };

export type CertificateTraits = { isAuthority?: boolean; marker?: string; untilYear?: number };

/** A P-256 certificate, signed by itself when there is no issuer. */
export const certify = (
  name: string,
  issuer: Certified | null,
  { isAuthority = false, marker, untilYear = 2200 }: CertificateTraits,
): Certified => {
  const { publicKey, privateKey } = generateKeyPairSync("ec", { namedCurve: "P-256" });
  const extensions = [
    extension("2.5.29.19", isAuthority ? sequence(TRUE) : sequence()),
    ...(marker ? [extension(marker, der(0x05))] : []),
  ];
  const signedPart = sequence(
    der(0xa0, der(0x02, Buffer.from([2]))),
    der(0x02, Buffer.from([1])),
    ECDSA_SHA256,
    commonName(issuer?.name ?? name),
    sequence(yearStart(2000), yearStart(untilYear)),
    commonName(name),
    publicKey.export({ type: "spki", format: "der" }),
    der(0xa3, sequence(...extensions)),
  );
  const signature = sign("sha256", signedPart, issuer?.privateKey ?? privateKey);
  return {
    name,
    privateKey,
    der: sequence(signedPart, ECDSA_SHA256, der(0x03, Buffer.from([0]), signature)),
  };
};
