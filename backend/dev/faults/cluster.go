package main

import (
	"context"
	"errors"
	"fmt"
	"net/url"
	"os"
	"os/exec"
	"os/user"
	"path/filepath"
	"strconv"
	"strings"
	"syscall"

	"daymark/backend/dev/harness"
)

// clusterPort only names the Unix socket. The cluster has no TCP listener.
const clusterPort = "5432"

// cluster is a private PostgreSQL server whose data and socket are in a temporary directory.
type cluster struct {
	directory, binaryDirectory string
	// credential is nil unless this process is root, as which PostgreSQL refuses to run.
	credential *syscall.Credential
}

// startCluster leaves fsync on, because the scenarios check durability.
func startCluster(ctx context.Context) (*cluster, error) {
	output, err := harness.RunCommand(ctx, "pg_config", "--bindir")
	if err != nil {
		return nil, err
	}
	c := &cluster{binaryDirectory: strings.TrimSpace(output)}
	if c.directory, err = os.MkdirTemp("", "daymark-pg-"); err != nil {
		return nil, err
	}
	if os.Geteuid() == 0 {
		err = c.assignToPostgresUser()
	}
	if err == nil {
		err = c.runTool("initdb", "--username=postgres", "--auth=trust", "--encoding=UTF8", "--no-locale", "--no-sync")
	}
	if err == nil {
		err = c.startServer()
	}
	if err != nil {
		return nil, errors.Join(err, os.RemoveAll(c.directory))
	}
	return c, nil
}

func (c *cluster) assignToPostgresUser() error {
	account, err := user.Lookup("postgres")
	if err != nil {
		return err
	}
	uid, uidErr := strconv.Atoi(account.Uid)
	gid, gidErr := strconv.Atoi(account.Gid)
	if err := errors.Join(uidErr, gidErr); err != nil {
		return err
	}
	c.credential = &syscall.Credential{Uid: uint32(uid), Gid: uint32(gid)}
	return os.Chown(c.directory, uid, gid)
}

func (c *cluster) getURL() string {
	return "postgres://postgres@/postgres?" + url.Values{"host": {c.directory}, "port": {clusterPort}}.Encode()
}

func (c *cluster) startServer() error {
	options := fmt.Sprintf("-c listen_addresses= -p %s -k '%s'", clusterPort, c.directory)
	return c.runTool("pg_ctl", "start", "--wait", "--log", filepath.Join(c.directory, "postgres.log"), "--options", options)
}

// stopServer takes a shutdown mode of pg_ctl. After "immediate", the next start runs crash recovery.
func (c *cluster) stopServer(mode string) error {
	return c.runTool("pg_ctl", "stop", "--wait", "--mode", mode)
}

func (c *cluster) deleteCluster() error {
	return errors.Join(c.stopServer("immediate"), os.RemoveAll(c.directory))
}

// runTool takes no context, because cancelling pg_ctl would orphan the server. pg_ctl has its own 60 s timeout.
func (c *cluster) runTool(name string, arguments ...string) error {
	command := exec.Command(filepath.Join(c.binaryDirectory, name), append(arguments, "--pgdata", filepath.Join(c.directory, "data"))...)
	command.Dir, command.SysProcAttr = c.directory, &syscall.SysProcAttr{Credential: c.credential}
	_, err := harness.CollectOutput(command)
	return err
}
