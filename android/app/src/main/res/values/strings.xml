<?xml version="1.0" encoding="utf-8"?>
<resources>
    <string name="app_name">Kijitsu</string>
    <string name="widget_small_name">Next deadline</string>
    <string name="widget_small_description">The next deadline and the days remaining.</string>
    <string name="widget_medium_name">Upcoming deadlines</string>
    <string name="widget_medium_description">The next three deadlines and the days remaining.</string>
    <string name="widget_open_app">Open Kijitsu to see your deadlines.</string>
</resources>
