import { randomUUID } from "node:crypto";
import { CreateBucketCommand, S3Client } from "@aws-sdk/client-s3";

const endpoint = process.env.TEST_S3_ENDPOINT;
const credentials = {
  accessKeyId: process.env.TEST_S3_ACCESS_KEY_ID ?? "test",
  secretAccessKey: process.env.TEST_S3_SECRET_ACCESS_KEY ?? "test",
};

const createBucket = async () => {
  const bucket = `test-${randomUUID()}`;
  const client = new S3Client({ endpoint, credentials, region: "us-east-1", forcePathStyle: true });
  await client.send(new CreateBucketCommand({ Bucket: bucket })).finally(() => client.destroy());
  return bucket;
};

/** Settings for a new bucket, when `TEST_S3_ENDPOINT` names a store to test against. */
export const S3_SETTINGS = endpoint && {
  S3_ENDPOINT: endpoint,
  S3_BUCKET: await createBucket(),
  S3_ACCESS_KEY_ID: credentials.accessKeyId,
  S3_SECRET_ACCESS_KEY: credentials.secretAccessKey,
};
