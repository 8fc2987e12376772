# A PostgreSQL and an S3-compatible store of this run's own, on loopback.

seaweedfs_home=${SEAWEEDFS_HOME:-$HOME/.cache/design-feedback-community/seaweedfs}
# Below the ports that the kernel hands out, even with the 10,000 that SeaweedFS adds for gRPC.
first_port=$((12000 + RANDOM % 800 * 10))
postgres_url=postgres://postgres@127.0.0.1:$first_port/postgres
s3_url=http://127.0.0.1:$((first_port + 1))
seaweedfs_pid=

install_debian_packages() {
  local missing=()
  command -v chromium || missing+=(chromium)
  command -v ffmpeg || missing+=(ffmpeg)
  command -v exiftool || missing+=(libimage-exiftool-perl)
  compgen -G "/usr/lib/postgresql/*/bin/initdb" || missing+=(postgresql)
  if ((${#missing[@]} == 0)); then return; fi
  apt-get update -qq
  DEBIAN_FRONTEND=noninteractive apt-get install -qq -y --no-install-recommends "${missing[@]}"
}

install_seaweedfs() {
  if [ -x "$seaweedfs_home/bin/weed" ]; then return; fi
  micromamba create -q -y -p "$seaweedfs_home" -c conda-forge seaweedfs
}

as_postgres() {
  local programs
  programs=$(printf '%s\n' /usr/lib/postgresql/*/bin | sort -V | tail -1)
  (cd "$scratch" && runuser -u postgres -- "$programs/$1" -D "$scratch/postgres" "${@:2}")
}

start_postgres() {
  install -d -o postgres "$scratch/postgres"
  as_postgres initdb --auth=trust --encoding=UTF8 --locale=C.UTF-8 --no-sync >/dev/null
  as_postgres pg_ctl start --silent --log "$scratch/postgres/log" -o "-p $first_port -h 127.0.0.1 \
    -k $scratch/postgres -c max_connections=400 -c fsync=off"
}

start_seaweedfs() {
  mkdir "$scratch/s3"
  AWS_ACCESS_KEY_ID=test AWS_SECRET_ACCESS_KEY=test "$seaweedfs_home/bin/weed" server -s3 \
    -dir="$scratch/s3" -ip=127.0.0.1 -ip.bind=127.0.0.1 -master.telemetry=false \
    -s3.port=$((first_port + 1)) -master.port=$((first_port + 2)) \
    -volume.port=$((first_port + 3)) -filer.port=$((first_port + 4)) -s3.port.iceberg=0 \
    -volume.max=500 -master.volumeSizeLimitMB=512 >"$scratch/s3.log" 2>&1 &
  seaweedfs_pid=$!
  curl -s -o /dev/null --noproxy '*' --retry 90 --retry-delay 1 --retry-connrefused "$s3_url" ||
    { cat "$scratch/s3.log"; return 1; }
}

stop_services() {
  if [ -n "$seaweedfs_pid" ]; then kill -9 "$seaweedfs_pid" && wait "$seaweedfs_pid" || true; fi 2>/dev/null
  if [ -f "$scratch/postgres/postmaster.pid" ]; then as_postgres pg_ctl stop --silent --mode=immediate; fi
}
