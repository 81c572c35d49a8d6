<resources>
    <string name="app_name">Rallyform</string>
    <string name="health_privacy_title">Your health data in Rallyform</string>
    <string name="health_privacy_text">
        With your permission, Rallyform reads the last 30 days of your sleep, heart rate variability,
        resting heart rate, VO2 max, active calories and steps. It reads them only while the app is
        open, and never writes to Health Connect.\n\nIt saves one number a day for each to your
        account, to show your readiness, signs of overtraining and trends. You, your linked parents,
        your coaches and your academy\'s director can see these numbers. They are never sold or used
        for advertising.\n\nWhen you ask the assistant a question, your last 7 days of readiness and
        training load go with it to the service that writes the answer.\n\nTo stop, open Profile,
        then Watch data, then Disconnect, or turn access off in Health Connect. Deleting your account
        deletes the saved numbers.
    </string>
</resources>
