package main

import (
	"context"
	"fmt"
	"syscall"
	"time"

	"dogear/server/dev/testbed"
)

const (
	outageDuration   = 6 * time.Second
	recoveryDuration = 9 * time.Second
	// workloadDuration covers every fault and the recovery from the last one.
	workloadDuration = 105 * time.Second
)

type fault struct {
	name    string
	inject  func()
	restore func(context.Context) error
}

func injectFaults(ctx context.Context, bed *testbed.Testbed, instance *testbed.Instance) error {
	flushRedis := func(ctx context.Context) error { return bed.RunRedisCommand(ctx, "FLUSHALL") }

	for _, fault := range []fault{
		{"SIGKILL an instance", func() { instance.Stop(syscall.SIGKILL) }, instance.Start},
		// SIGQUIT is PostgreSQL's immediate shutdown, so the restart runs crash recovery.
		{"restart PostgreSQL", func() { bed.PostgreSQL.Stop(syscall.SIGQUIT) }, bed.PostgreSQL.Start},
		{"stop Redis", func() { bed.Redis.Stop(syscall.SIGKILL) }, bed.Redis.Start},
		{"flush Redis", func() {}, flushRedis},
		{"stop SMTP", bed.Mail.Stop, bed.Mail.Start},
		{"stop the push gateway", bed.Gateway.Stop, bed.Gateway.Start},
	} {
		if err := testbed.Sleep(ctx, recoveryDuration); err != nil {
			return err
		}
		fmt.Println("fault:", fault.name)
		fault.inject()
		if err := testbed.Sleep(ctx, outageDuration); err != nil {
			return err
		}
		if err := fault.restore(ctx); err != nil {
			return fmt.Errorf("%s: %w", fault.name, err)
		}
	}
	return nil
}
