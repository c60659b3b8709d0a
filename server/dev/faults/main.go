// Command faults runs two server instances under continuous chat, publishing and sign-ups, injects
// one fault after another, and checks that nothing was lost, repeated or reordered.
package main

import (
	"context"
	"fmt"
	"os"
	"os/signal"
	"syscall"
	"time"

	"golang.org/x/sync/errgroup"

	"dogear/server/dev/testbed"
)

const (
	instanceCount = 2
	runTimeout    = 10 * time.Minute
)

func main() {
	ctx, stop := signal.NotifyContext(context.Background(), os.Interrupt, syscall.SIGTERM)
	err := run(ctx)
	stop()
	if err != nil {
		fmt.Fprintln(os.Stderr, err)
		os.Exit(1)
	}
}

func run(ctx context.Context) (err error) {
	ctx, cancel := context.WithTimeout(ctx, runTimeout)
	defer cancel()
	bed, err := testbed.Start(ctx)
	if err != nil {
		return err
	}
	defer func() { bed.Close(err) }()

	campus := &campus{bed: bed}
	for range instanceCount {
		instance, err := bed.StartInstance(ctx, nil)
		if err != nil {
			return err
		}
		campus.instances = append(campus.instances, instance)
	}
	if err := campus.createConversations(ctx); err != nil {
		return err
	}

	// The sockets stay open through the checks, which wait for the last deliveries.
	socketCtx, closeSockets := context.WithCancel(ctx)
	defer closeSockets()
	for _, participant := range campus.participants {
		go participant.keepConnected(socketCtx)
	}

	workload, workloadCtx := errgroup.WithContext(ctx)
	for _, participant := range campus.participants {
		workload.Go(func() error { return participant.sendMessages(workloadCtx) })
	}
	workload.Go(func() error { return campus.publishListings(workloadCtx) })
	workload.Go(func() error { return campus.signUpStudents(workloadCtx) })
	workload.Go(func() error { return injectFaults(workloadCtx, bed, campus.instances[0]) })
	if err := workload.Wait(); err != nil {
		return err
	}
	return campus.runChecks(ctx)
}
