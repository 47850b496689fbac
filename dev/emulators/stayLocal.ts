// Import this first. Without it, Google's libraries probe the cloud metadata address.
process.env.METADATA_SERVER_DETECTION = 'none';
process.env.GCE_METADATA_HOST = '127.0.0.1:9';
